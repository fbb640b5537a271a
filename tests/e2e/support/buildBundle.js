/** Requests the dev entry's bundle once, so that Metro's first build counts against no test. */
module.exports = async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const response = await fetch(new URL(html.match(/<script src="([^"]+)"/)[1], baseURL));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`Metro build failed: status=${response.status} ${body.slice(0, 2000)}`);
};
