import { useState } from "react";

import FadeInImage from "./FadeInImage";

// The third layer stays opaque under two fades that overlap after quick taps on Next.
const MAX_LAYER_COUNT = 3;

/** Fades each new `uri` in over the earlier ones. */
const CrossfadeImage = ({ uri }) => {
    const [layers, setLayers] = useState([{ key: 0, uri }]);
    const topLayer = layers.at(-1);
    if (topLayer.uri !== uri) {
        setLayers([...layers, { key: topLayer.key + 1, uri }].slice(-MAX_LAYER_COUNT));
    }

    return layers.map((layer) => <FadeInImage key={layer.key} uri={layer.uri} />);
};

export default CrossfadeImage;
