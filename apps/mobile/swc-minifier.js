const remapping = require('@jridgewell/remapping');
const { minify } = require('@swc/core');

/** Metro's minifier interface. `reserved` lists the identifiers that the mangler must leave unchanged. */
module.exports = async function minifyModule({ code, map, reserved }) {
  const result = await minify(code, {
    module: false,
    compress: true,
    mangle: { reserved },
    format: { asciiOnly: true },
    sourceMap: Boolean(map),
  });
  // SWC can compose the two maps itself, but Metro rejects the result as out of order.
  return { code: result.code, map: map && remapping([result.map, map], () => null) };
};
