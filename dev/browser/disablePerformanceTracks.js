// React's development build logs changed props to the browser's profiler when it finds
// this function. A prop that holds image bytes or a Skia object then freezes the page.
console.timeStamp = undefined;
