// Top-level directories, relative to the document directory.
export const PICTURES_DIRECTORY = "pictures";
export const RENDERED_DIRECTORY = "rendered";
export const THUMBNAILS_DIRECTORY = "thumbnails";
export const TEMPORARY_DIRECTORY = "temporary";
export const JOURNAL_DIRECTORY = "journal";

export const FILE_EXTENSIONS = { jpeg: "jpg", png: "png", webp: "webp" };

export const getPicturePath = ({ albumId, pictureId, format }) =>
    `${PICTURES_DIRECTORY}/${albumId}/${pictureId}.${FILE_EXTENSIONS[format]}`;

export const getParentDirectory = (path) => path.slice(0, path.lastIndexOf("/"));

/** Returns the distinct directories that hold the files of `pictures`. */
export const getPictureDirectories = (pictures) => [
    ...new Set(pictures.map(({ localPath }) => getParentDirectory(localPath)))
];
