const { minify } = require('@swc/core');

/** Metro's minifier interface. `reserved` lists the identifiers that the mangler must leave unchanged. */
module.exports = async function minifyModule({ code, map, filename, reserved }) {
  const result = await minify(code, {
    module: false,
    compress: true,
    mangle: { reserved },
    format: { asciiOnly: true },
    sourceMap: map ? { content: JSON.stringify(map) } : false,
  });
  return { code: result.code, map: result.map && { ...JSON.parse(result.map), sources: [filename] } };
};
