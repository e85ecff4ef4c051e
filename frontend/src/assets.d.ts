// Metro resolves an imported image to the numeric id of a bundled asset.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.gif' {
  const assetId: number;
  export default assetId;
}
