import { runCommand } from '../runCommand';
import { DOWNLOADS } from './download';
import { importCatalogue } from './importCatalogue';

runCommand(() => importCatalogue(process.argv.slice(2), DOWNLOADS));
