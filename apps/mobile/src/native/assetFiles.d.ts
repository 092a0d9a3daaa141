declare module '*.pack' {
  const asset: number;
  export default asset;
}

declare module '*.tflite' {
  const asset: number;
  export default asset;
}
