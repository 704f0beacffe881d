declare module '*.woff2' {
  /** Only the web build imports these, and there a file is its address. */
  const address: string;
  export default address;
}
