const { createHmac, timingSafeEqual } = require('node:crypto');

/** Returns the hexadecimal HMAC-SHA256 of `remoteId` and `expiresAt`, keyed by `secret`. */
function createSignature({ secret, remoteId, expiresAt }) {
  return createHmac('sha256', secret).update(`${remoteId}\n${expiresAt}`).digest('hex');
}

function isSignatureValid({ signature, ...signedValues }) {
  const expected = Buffer.from(createSignature(signedValues));
  const actual = Buffer.from(String(signature));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

module.exports = { createSignature, isSignatureValid };
