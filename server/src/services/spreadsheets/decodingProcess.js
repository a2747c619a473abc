// Reads text from standard input and prints it as UTF-8.
// `parserProcess.ts` runs this file in a plain Node process, so it is JavaScript.
import { stdin, stdout } from 'node:process';
import { buffer } from 'node:stream/consumers';

import iconv from 'iconv-lite';
import { detect } from 'jschardet';

/** Among all encodings, a short Windows-1251 file is detected as KOI8-R or MacCyrillic. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'windows-1251', 'UTF-16LE', 'UTF-16BE'];

const content = await buffer(stdin);
const { encoding } = detect(content, { detectEncodings: SUPPORTED_ENCODINGS });
if (!encoding) throw new Error('Standard input is not text');
stdout.write(iconv.decode(content, encoding));
