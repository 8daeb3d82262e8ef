import { removeTestDisks } from '../sqlite';

import { killRepeatedly } from './kills';

const [count = 1000, seed = 1] = process.argv.slice(2).map(Number);
killRepeatedly({ count, seed }).then(console.log).finally(removeTestDisks);
