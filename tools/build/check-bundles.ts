import { findStandIns } from './stand-ins.ts';

// Fails if a production bundle, in any of the folders given, was made from a file under dev/ or test/.

for (const directory of process.argv.slice(2)) {
  const standIns = await findStandIns(directory);
  console.log(`${directory}: ${standIns.length === 0 ? 'nothing from dev/ or test/' : `holds ${standIns.join(', ')}`}`);
  if (standIns.length > 0) process.exitCode = 1;
}
