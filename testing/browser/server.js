const http = require("node:http");
const handler = require("serve-handler");

/** Serves a web export on a free local port, with no HTTP caching. */
async function serve(folder) {
  const headers = [
    { source: "**", headers: [{ key: "Cache-Control", value: "no-store" }] },
  ];
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder, headers }),
  );
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

module.exports = { serve };
