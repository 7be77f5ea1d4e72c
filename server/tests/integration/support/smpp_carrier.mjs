// An SMPP server that plays the carrier. Usage: node smpp_carrier.mjs SMPP_PORT CONTROL_PORT
// GET on CONTROL_PORT lists the received parts; POST {from, to, body} sends a client's text.
import http from 'node:http';
import { json } from 'node:stream/consumers';
import smpp from 'smpp';

const UCS2_CODING = 8;
const UCS2_PART_BYTES = 134;
const HAS_USER_DATA_HEADER = 0x40;
const IS_DELIVERY_RECEIPT = 0x04;

const [smppPort, controlPort] = process.argv.slice(2).map(Number);
const parts = [];
let boundSession;

function acceptPart(session, pdu) {
  const messageId = String(parts.length + 1);
  parts.push({ to: pdu.destination_addr, text: pdu.short_message.message });
  session.send(pdu.response({ message_id: messageId }));
  if (!pdu.registered_delivery) return;
  session.deliver_sm({
    source_addr: pdu.destination_addr,
    destination_addr: pdu.source_addr,
    esm_class: IS_DELIVERY_RECEIPT,
    receipted_message_id: messageId,
    message_state: smpp.MESSAGE_STATE.DELIVERED,
    short_message: `id:${messageId} stat:DELIVRD err:000`,
  });
}

function sendClientText({ from, to, body }) {
  const bytes = Buffer.from(body, 'utf16le').swap16();
  const partCount = Math.ceil(bytes.length / UCS2_PART_BYTES);
  for (let index = 0; index < partCount; index += 1) {
    const header = Buffer.from([5, 0, 3, 1, partCount, index + 1]);
    const content = bytes.subarray(index * UCS2_PART_BYTES, (index + 1) * UCS2_PART_BYTES);
    boundSession.deliver_sm({
      source_addr: from,
      destination_addr: to,
      data_coding: UCS2_CODING,
      esm_class: HAS_USER_DATA_HEADER,
      short_message: Buffer.concat([header, content]),
    });
  }
}

smpp
  .createServer((session) => {
    session.on('error', console.error);
    session.on('bind_transceiver', (pdu) => {
      boundSession = session;
      session.send(pdu.response());
    });
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    session.on('submit_sm', (pdu) => acceptPart(session, pdu));
  })
  .listen(smppPort, '127.0.0.1');

http
  .createServer(async (request, response) => {
    if (request.method === 'POST') sendClientText(await json(request));
    response.end(JSON.stringify({ isBound: Boolean(boundSession), parts }));
  })
  .listen(controlPort, '127.0.0.1');
