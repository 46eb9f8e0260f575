// An SMTP server that writes the latest message of each recipient to a file, for the tests to read.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { OUTPUT_DIRECTORY, SMTP_PORT } = require('./environment');

async function storeMessage(stream, recipient) {
  const { text } = await simpleParser(stream);
  await mkdir(path.join(OUTPUT_DIRECTORY, 'mail'), { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'mail', encodeURIComponent(recipient)), text);
}

new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    storeMessage(stream, session.envelope.rcptTo[0].address).then(() => callback(), callback);
  },
}).listen(SMTP_PORT, '127.0.0.1');
