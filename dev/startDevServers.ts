async function startDevServers(): Promise<void> {
  const {createServer} = await import('vite');
  const previewServer = await createServer();
  await previewServer.listen();
  previewServer.printUrls();
}

startDevServers();
