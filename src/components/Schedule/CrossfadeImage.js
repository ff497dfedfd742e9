import { useState } from "react";

import FadeInImage from "./FadeInImage";

// Layers do not load while the app is in the background, so their count needs a bound.
const MAX_LAYER_COUNT = 4;

/** Fades each new `uri` in over the earlier ones, which go once they are covered. */
const CrossfadeImage = ({ uri }) => {
    const [layers, setLayers] = useState([{ key: 0, uri }]);
    const topLayer = layers.at(-1);
    if (topLayer.uri !== uri) {
        setLayers([...layers, { key: topLayer.key + 1, uri }].slice(-MAX_LAYER_COUNT));
    }

    const removeLayersBelow = (key) =>
        setLayers((current) => current.filter((layer) => layer.key >= key));

    return layers.map((layer) => (
        <FadeInImage
            key={layer.key}
            uri={layer.uri}
            onShown={() => removeLayersBelow(layer.key)}
        />
    ));
};

export default CrossfadeImage;
