export const ORDER_LABELS = { shuffle: "Shuffle", sequential: "In order" };
