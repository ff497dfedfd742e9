import { application } from "./application";
import { archive } from "./archive";
import { clock } from "./clock";
import { directories } from "./directories";
import { files } from "./files";
import { gallery } from "./gallery";
import { images } from "./images";
import { pickers } from "./pickers";
import { random } from "./random";
import { sharing } from "./sharing";
import { storage } from "./storage";
import { createWallpaperService } from "./wallpaper";

/** Defines the background tasks, so it must be called once, at module scope. */
export const createDeviceServices = () => ({
    application,
    archive,
    clock,
    directories,
    files,
    gallery,
    images,
    pickers,
    random,
    sharing,
    storage,
    wallpaper: createWallpaperService()
});
