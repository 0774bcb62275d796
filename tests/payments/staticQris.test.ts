import type {StaticQris} from '@pos/core';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import vectors from '../../core/test/fixtures/qris.json';
import {call, hire} from '../support/accounts';
import {openCafe} from '../support/cafe';

const PAYLOAD = vectors.cafe.static;
const drawn = (text: string, light = '#ffffff') =>
  QRCode.toBuffer(text, {scale: 6, color: {light}});
const blank = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: 'white'}});

async function poster(...texts: string[]) {
  const codes = texts.map(async (text, index) => ({
    input: await drawn(text),
    left: index * 500,
    top: 50,
  }));
  return blank(1000, 600)
    .composite(await Promise.all(codes))
    .png()
    .toBuffer();
}

async function openCounter() {
  const cafe = await openCafe();
  const {url} = cafe.server;
  const path = `/outlets/${cafe.owner.outletId}/qris`;
  const upload = (image: Buffer, token = cafe.owner.token) =>
    call<StaticQris & {error: {code: string}}>(url, `PUT ${path}`, {
      token,
      body: {image: image.toString('base64')},
    });
  return {...cafe, upload, remove: () => call(url, `DELETE ${path}`, {token: cafe.owner.token})};
}

test('an upload reaches the tills as its payload, until the owner removes it', async () => {
  const {upload, remove, till, owner, server} = await openCounter();
  const image = await drawn(PAYLOAD);
  expect((await upload(image, (await hire(server, owner)).token)).status).toBe(403);
  await upload(image);
  await till.sync();
  await till.restart();
  expect(till.store.get('staticQris', owner.outletId)).toEqual({
    id: owner.outletId,
    payload: PAYLOAD,
    merchantName: 'KOPI SENJA UJI',
    city: 'BANDUNG',
    nmid: 'ID0000000000001',
  });
  await remove();
  await till.sync();
  expect(till.store.list('staticQris')).toEqual([]);
});

test('the code is read from the images that people have', async () => {
  const {upload} = await openCounter();
  const plain = await drawn(PAYLOAD);
  const images = {
    transparent: drawn(PAYLOAD, '#00000000'),
    webp: sharp(plain).webp().toBuffer(),
    photo: sharp(plain).rotate(12, {background: 'grey'}).blur(1).jpeg({quality: 40}).toBuffer(),
    'beside a menu link': poster('https://example.com/menu', PAYLOAD),
  };
  for (const [name, image] of Object.entries(images))
    expect((await upload(await image)).body.payload, name).toBe(PAYLOAD);
});

test('an image that will not do is refused with the reason, and the old code stays', async () => {
  const {upload, stored, owner} = await openCounter();
  const plain = await drawn(PAYLOAD);
  await upload(plain);
  const cases: [string, Buffer][] = [
    ['qris_not_image', Buffer.alloc(0)],
    ['qris_not_image', Buffer.from('%PDF-1.7')],
    ['qris_not_image', plain.subarray(0, 200)],
    ['qris_no_code', await poster()],
    ['qris_not_qris', await drawn('https://example.com/menu')],
    ['qris_not_qris', await drawn(vectors.emvco)],
    ['qris_damaged', await drawn(PAYLOAD.replace('SENJA', 'SENDA'))],
    ['qris_not_static', await drawn(vectors.cafe.dynamic)],
    ['qris_several_codes', await poster(PAYLOAD, vectors.shop.static)],
    ['qris_image_too_large', await blank(8000, 5001).png({compressionLevel: 1}).toBuffer()],
  ];
  for (const [code, image] of cases) expect((await upload(image)).body.error.code).toBe(code);
  expect((await stored('staticQris', owner.outletId))?.payload).toBe(PAYLOAD);
});
