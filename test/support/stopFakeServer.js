module.exports = () => globalThis.stopFakeServer();
