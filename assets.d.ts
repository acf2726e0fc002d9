// Metro turns an imported asset into a value that expo-asset resolves.
declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const assetId: number;
  export default assetId;
}
