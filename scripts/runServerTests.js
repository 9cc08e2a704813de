// Runs pytest. Arguments go to it.
const { runServerModule } = require('./runServerModule');

runServerModule(['pytest', '--quiet', '--numprocesses=auto', '--maxprocesses=4', ...process.argv.slice(2)]);
