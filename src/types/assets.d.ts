declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
