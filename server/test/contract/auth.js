import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answered, clientOf, join, PASSWORD, refusedAt, signUpDetails } from '../support/client.js';

export function authContract(backend) {
  const guest = clientOf(backend);

  test('signing in needs a confirmed address, and confirming gives no session', async () => {
    const details = signUpDetails();
    const { email } = details;
    await answered(201, guest.post('/auth/signup', details));
    await answered(403, guest.post('/auth/signin', { email, password: PASSWORD }));
    await answered(401, guest.post('/auth/signin', { email, password: 'not it 123' }));

    await answered(200, guest.post('/auth/resend', { email }));
    const code = backend.lastCode(email);
    await refusedAt(
      'code',
      guest.post('/auth/verify', { email, code: code.replace(/./, (digit) => (digit === '0' ? 1 : 0)) }),
    );
    assert.equal((await answered(200, guest.post('/auth/verify', { email, code }))).token, undefined);
    await refusedAt('code', guest.post('/auth/verify', { email, code }));
    assert.ok((await answered(200, guest.post('/auth/signin', { email, password: PASSWORD }))).token);
  });

  test('an address is the same in any case and with stray spaces', async () => {
    await join(backend, { email: 'walker@example.com' });
    const email = ' Walker@Example.com';
    await answered(200, guest.post('/auth/signin', { email, password: PASSWORD }));
    await answered(200, guest.post('/auth/forgot', { email }));
    await answered(
      200,
      guest.post('/auth/reset', { email, code: backend.lastCode('walker@example.com'), password: 'another 12' }),
    );
    assert.equal(
      (await answered(409, guest.post('/auth/signup', signUpDetails({ email })))).message,
      'Account exists, sign in instead.',
    );
  });

  test('a password is never trimmed', async () => {
    const { email } = await join(backend, { password: ' spaced 12 ' });
    await answered(401, guest.post('/auth/signin', { email, password: 'spaced 12' }));
  });

  test('sign-up names each field that is wrong', async () => {
    const wrong = {
      name: ' ',
      birthDate: `${new Date().getFullYear() - 17}-01-01`,
      email: 'nobody',
      password: 'letters only',
    };
    const { fields } = await answered(422, guest.post('/auth/signup', signUpDetails(wrong)));
    assert.deepEqual(Object.keys(fields).sort(), Object.keys(wrong).sort());
  });

  test('a reset ends every session and the old password', async () => {
    const { email, api } = await join(backend);
    await answered(200, guest.post('/auth/forgot', { email }));
    await answered(200, guest.post('/auth/reset', { email, code: backend.lastCode(email), password: 'another 12' }));
    await answered(401, api.get('/profile'));
    await answered(401, guest.post('/auth/signin', { email, password: PASSWORD }));
    await answered(200, guest.post('/auth/signin', { email, password: 'another 12' }));
  });

  test('a reset confirms the address, and takes only its own kind of code', async () => {
    const details = signUpDetails();
    const { email } = details;
    const reset = () => guest.post('/auth/reset', { email, code: backend.lastCode(email), password: 'another 12' });
    await guest.post('/auth/signup', details);
    await refusedAt('code', reset());
    await guest.post('/auth/forgot', { email });
    await answered(200, reset());
    await answered(200, guest.post('/auth/signin', { email, password: 'another 12' }));
  });

  test('an unknown address gets the usual answer and no mail', async () => {
    await answered(200, guest.post('/auth/forgot', { email: 'nobody@example.com' }));
    assert.equal(backend.lastCode('nobody@example.com'), undefined);
  });

  test('a deleted account can’t sign in, and its address is free again', async () => {
    const { email, api } = await join(backend);
    await answered(204, api.delete('/account'));
    await answered(401, api.get('/profile'));
    await answered(401, guest.post('/auth/signin', { email, password: PASSWORD }));
    await answered(201, guest.post('/auth/signup', signUpDetails({ email })));
  });

  test('signing out ends that session only', async () => {
    const { email, api } = await join(backend);
    const { token } = await answered(200, guest.post('/auth/signin', { email, password: PASSWORD }));
    await answered(200, api.post('/auth/signout', {}));
    await answered(401, api.get('/profile'));
    await answered(200, clientOf(backend, token).get('/profile'));
  });
}
