import { LIMITS } from '../../../shared/limits';
import { useServer } from '../../test/harness';

const server = useServer();
const text = 'Shortbread\nMakes 18\n- 300g plain flour\n- Sugar, for dusting\nBake until pale.';

describe('POST /ai/recipe', () => {
  it('answers with the recipe in the text', async () => {
    const phone = await server.signIn();
    await phone.post('/ai/recipe', { text }).expect(200, {
      title: 'Shortbread',
      yieldServings: 18,
      lines: [
        { name: 'plain flour', qty: 300, unit: 'g', text: '- 300g plain flour' },
        { name: 'sugar', qty: null, unit: null, text: '- Sugar, for dusting' },
      ],
      method: 'Bake until pale.',
    });
  });

  it('answers with no lines when there is no recipe', async () => {
    const phone = await server.signIn();
    await phone.post('/ai/recipe', { text: 'Hi, is Friday free?' }).expect(200, { lines: [] });
  });

  it('reads to the end of the longest text, and refuses one character more', async () => {
    const phone = await server.signIn();
    const longest = '\n3 eggs'.padStart(LIMITS.recipeTextLength, '€');
    const { body } = await phone.post('/ai/recipe', { text: longest }).expect(200);
    expect(body.lines).toMatchObject([{ name: 'eggs', qty: 3 }]);
    await phone.post('/ai/recipe', { text: `${longest}.` }).expect(400, {
      statusCode: 400,
      code: 'invalid_request',
      message: 'Paste at most 20,000 characters.',
    });
  });

  it.each([{}, { text: ' \n' }, { text: ['3 eggs'] }])('refuses %j', async request => {
    const phone = await server.signIn();
    await phone.post('/ai/recipe', request).expect(400);
  });

  it('needs an account that can save the recipe', async () => {
    await server.http.post('/ai/recipe').send({ text }).expect(401);
    const phone = await server.signIn();
    await server.endTrial(phone);
    await phone.post('/ai/recipe', { text }).expect(403);
  });
});
