const fs = require("node:fs");
const path = require("node:path");

const EXPORT = path.join(__dirname, "../../build/phones");

/** The paths of one phone's Hermes bytecode and assets, after an export. */
function exportedFiles(platform) {
  const metadata = fs.readFileSync(path.join(EXPORT, "metadata.json"));
  const { bundle, assets } = JSON.parse(metadata).fileMetadata[platform];
  return {
    bytecode: path.join(EXPORT, bundle),
    assets: assets.map((asset) => ({
      ...asset,
      path: path.join(EXPORT, asset.path),
    })),
  };
}

function shippedBytes(platform) {
  const { bytecode, assets } = exportedFiles(platform);
  const files = new Set([bytecode, ...assets.map((asset) => asset.path)]);
  return [...files].reduce((sum, file) => sum + fs.statSync(file).size, 0);
}

module.exports = { exportedFiles, shippedBytes };
