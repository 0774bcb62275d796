import {generateKeyPairSync, randomBytes} from 'node:crypto';
import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {isIPv4} from 'node:net';
import {join} from 'node:path';
import {DAY_MS} from '@pos/core';
import forge from 'node-forge';
import {OperatorError} from '../settings';
import type {Tls} from './transport';

const {asn1, pki} = forge;

const AUTHORITY_DAYS = 3650;
// Apple's devices refuse a server certificate that lasts more than 825 days.
const SERVER_DAYS = 800;
const OWN_NAMES = ['localhost', '127.0.0.1'];
const NAME_TAG = {dns: 2, ip: 7};

interface Authority {
  cert: string;
  key: string;
  names: string[];
  expiresAt: number;
}

/** With these, whoever steals the authority's key can pass for this server and for nothing else. */
function nameConstraints(names: string[]) {
  const sequence = (items: forge.asn1.Asn1[]) =>
    asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, items);
  const subtrees = names.map(name => {
    const [tag, value] = isIPv4(name)
      ? [NAME_TAG.ip, String.fromCharCode(...name.split('.').map(Number), 255, 255, 255, 255)]
      : [NAME_TAG.dns, name];
    return sequence([asn1.create(asn1.Class.CONTEXT_SPECIFIC, tag, false, value)]);
  });
  const permitted = asn1.create(asn1.Class.CONTEXT_SPECIFIC, 0, true, subtrees);
  return {id: '2.5.29.30', critical: true, value: sequence([permitted])};
}

/** Self-signed where there is no issuer. */
function issue(commonName: string, days: number, extensions: object[], issuer?: Authority) {
  const {publicKey, privateKey: key} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const subject = [{name: 'commonName', value: commonName}];
  const cert = pki.createCertificate();
  cert.publicKey = pki.publicKeyFromPem(publicKey);
  cert.serialNumber = `01${randomBytes(15).toString('hex')}`;
  // A day back, for a tablet whose clock is slow.
  cert.validity.notBefore = new Date(Date.now() - DAY_MS);
  cert.validity.notAfter = new Date(Date.now() + days * DAY_MS);
  cert.setSubject(subject);
  cert.setIssuer(issuer ? pki.certificateFromPem(issuer.cert).subject.attributes : subject);
  cert.setExtensions([
    ...extensions,
    {name: 'extKeyUsage', serverAuth: true},
    {name: 'subjectKeyIdentifier'},
  ]);
  cert.sign(pki.privateKeyFromPem(issuer?.key ?? key), forge.md.sha256.create());
  return {cert: pki.certificateToPem(cert), key, expiresAt: cert.validity.notAfter.getTime()};
}

function createAuthority(file: string, names: string[]): Authority {
  const issued = issue(`Multi Outlet POS ${randomBytes(3).toString('hex')}`, AUTHORITY_DAYS, [
    {name: 'basicConstraints', critical: true, cA: true, pathLenConstraint: 0},
    {name: 'keyUsage', critical: true, keyCertSign: true},
    nameConstraints(names),
  ]);
  const authority = {...issued, names};
  writeFileSync(`${file}.new`, JSON.stringify(authority), {mode: 0o600, flush: true});
  renameSync(`${file}.new`, file);
  return authority;
}

function readAuthority(file: string): Authority {
  const text = readFileSync(file, 'utf8');
  try {
    return JSON.parse(text) as Authority;
  } catch {
    throw new OperatorError(
      `${file} is damaged. Put back a copy, or delete it and trust the new certificate on every device.`,
    );
  }
}

export function certify(authority: Authority, names: string[]) {
  const altNames = names.map(name =>
    isIPv4(name) ? {type: NAME_TAG.ip, ip: name} : {type: NAME_TAG.dns, value: name},
  );
  const extensions = [
    {name: 'basicConstraints', cA: false},
    {name: 'keyUsage', critical: true, digitalSignature: true, keyEncipherment: true},
    {name: 'subjectAltName', altNames},
  ];
  return issue('Multi Outlet POS server', SERVER_DAYS, extensions, authority);
}

export const authorityFile = (dataDir: string) => join(dataDir, 'lan-authority.json');

export interface LocalTls extends Required<Tls> {
  /** The first of the addresses that the authority covers. */
  address: string;
  /** Devices that trusted an earlier authority must trust this one. */
  replaced: boolean;
}

/**
 * A certificate from the data folder's own authority. The authority is kept while it covers one of
 * `addresses`, so a VPN that adds another does not lock every till out.
 */
export function localTls(dataDir: string, addresses: string[]): LocalTls {
  const file = authorityFile(dataDir);
  const kept = existsSync(file) ? readAuthority(file) : null;
  const usable =
    kept &&
    kept.expiresAt > Date.now() + SERVER_DAYS * DAY_MS &&
    addresses.some(address => kept.names.includes(address));
  const authority = usable
    ? kept
    : createAuthority(file, [...new Set([...addresses, ...OWN_NAMES])]);
  const {cert, key} = certify(authority, authority.names);
  return {
    cert,
    key,
    authority: authority.cert,
    address: addresses.find(address => authority.names.includes(address)) ?? '',
    replaced: kept !== null && !usable,
  };
}
