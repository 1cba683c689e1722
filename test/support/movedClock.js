// Loaded into a server's process ahead of its code. The file holds how far its clock is from the real one.
const { readFileSync } = require('node:fs');

const realNow = Date.now;
const file = process.env.TEST_CLOCK_FILE;
if (file) Date.now = () => realNow() + Number(readFileSync(file, 'utf8'));
