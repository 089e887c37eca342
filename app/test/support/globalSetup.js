const { execSync } = require('node:child_process');
const path = require('node:path');

// The browser tests share this file.

/** Does once what every test's server would do at its start: compile, and create a database. */
module.exports = () => {
  execSync('npm run -s build:server && npx tsx scripts/blank-database.ts', {
    cwd: path.resolve(__dirname, '../../..'),
    stdio: 'inherit',
  });
};
