// Metro copies a sound into the site, and gives its address.
declare module '*.wav' {
  const url: string;
  export default url;
}
