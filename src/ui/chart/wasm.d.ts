// Metro copies a WebAssembly file into the site, and gives its address.
declare module '*.wasm' {
  const url: string;
  export default url;
}
