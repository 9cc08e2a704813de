const { expo } = require('../../app.json');

// Config plugins only shape the native build, and a local one's path is relative to the repository root.
module.exports = { expo: { ...expo, plugins: [] } };
