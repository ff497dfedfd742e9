import { createSlice } from "@reduxjs/toolkit";

import { addPictures, discardPictures, removeAlbum, updatePicture } from "../actions";

const findAlbum = (albums, albumId) => albums.find(({ id }) => id === albumId);

// `revision` tells a stored queue that its remaining entries are out of date.
const albumsSlice = createSlice({
    name: "albums",
    initialState: [],
    reducers: {
        addAlbum: (albums, { payload: album }) => {
            albums.push({
                ...album,
                revision: 0,
                accessLost: false,
                scanPaused: false,
                skippedCount: 0
            });
        },
        changeAlbum: (albums, { payload: { albumId, changes } }) => {
            const album = findAlbum(albums, albumId);
            if (!album) return;
            if (changes.order && changes.order !== album.order) album.revision += 1;
            Object.assign(album, changes);
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(addPictures, (albums, { payload: { albumId, pictures } }) => {
                if (pictures.length > 0) findAlbum(albums, albumId).revision += 1;
            })
            .addCase(updatePicture, (albums, { payload: { albumId, changes } }) => {
                if ("starred" in changes) findAlbum(albums, albumId).revision += 1;
            })
            .addCase(discardPictures, (albums, { payload: { albumId } }) => {
                findAlbum(albums, albumId).revision += 1;
            })
            .addCase(removeAlbum, (albums, { payload: { albumId } }) =>
                albums.filter(({ id }) => id !== albumId)
            )
});

export const { addAlbum, changeAlbum } = albumsSlice.actions;

export default albumsSlice.reducer;
