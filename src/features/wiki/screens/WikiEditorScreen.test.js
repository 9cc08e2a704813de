import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const buildContent = (text) => ({
  type: 'doc',
  content: [{ type: 'paragraph', content: [{ type: 'text', text }] }],
});
const PAGE = {
  id: 'handbook',
  parentId: null,
  title: 'Handbook',
  content: buildContent('Welcome'),
  ancestors: [],
  updaterName: 'Anna',
  updatedAt: '2027-05-04T10:00:00Z',
};

const runCommand = jest.fn();

function PlainTextEditor({ ref, initialContent, onReady, onError }) {
  const [text, setText] = useState(initialContent.content[0].content[0].text);
  useImperativeHandle(ref, () => ({ getContent: async () => buildContent(text), runCommand }));
  return (
    <TextInput
      aria-label="Page text"
      value={text}
      onChangeText={setText}
      onLayout={onReady}
      onError={onError}
    />
  );
}

let server;

beforeEach(async () => {
  server = await createFakeServer();
  await server.scriptResponse('GET /wiki-pages/tree', { body: { items: [PAGE] } });
  await server.scriptResponse('GET /wiki-pages/handbook', { body: PAGE });
  await renderSignedInApp(createPhone(server, { RichTextEditor: PlainTextEditor }));
  await openSection('Wiki');
  await pressButton('Handbook');
  await pressButton('Edit');
  fireEvent(await screen.findByLabelText('Page text'), 'layout');
});

async function saveText(text) {
  fireEvent.changeText(await screen.findByLabelText('Page text'), text);
  await pressButton('Save');
}

test('a failed editor leaves the page readable and Save disabled', async () => {
  const editor = await screen.findByLabelText('Page text');

  await act(async () => editor.props.onError());

  expect(screen.getByText('Welcome')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('text past the limit is refused with its reason and kept', async () => {
  const text = 'a'.repeat(20_001);

  await saveText(text);

  expect(await screen.findByText(/A page holds up to 20,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Page text')).toHaveDisplayValue(text);
});

test('the text of a page that was deleted meanwhile is saved as a new page', async () => {
  await server.scriptResponse('PATCH /wiki-pages/handbook', { status: 404, body: { code: 'not_found' } });
  await server.scriptResponse('POST /wiki-pages', { body: { ...PAGE, id: 'copy' } });
  await saveText('Welcome aboard');

  await pressButton('Save as a new page');

  await screen.findByText('Page saved');
  const request = (await server.listRequests()).find(({ line }) => line === 'POST /wiki-pages');
  expect(request.body.content).toEqual(buildContent('Welcome aboard'));
});

test('the draft of a page that was deleted is offered in the tree and saved as a new page', async () => {
  await server.scriptResponse('PATCH /wiki-pages/handbook', { status: 404, body: { code: 'not_found' } });
  await server.scriptResponse('GET /wiki-pages/tree', { body: { items: [] } });
  await server.scriptResponse('POST /wiki-pages', { body: { ...PAGE, id: 'copy' } });
  await saveText('Welcome aboard');
  await screen.findByText('Save as a new page');
  await pressButton('Back');
  await pressButton('Back');

  await screen.findByText(/“Handbook” was deleted/);
  await pressButton('Continue editing');
  fireEvent(await screen.findByLabelText('Page text'), 'layout');
  await pressButton('Save');

  await screen.findByText('Page saved');
  const request = (await server.listRequests()).find(({ line }) => line === 'POST /wiki-pages');
  expect(request.body).toMatchObject({ title: 'Handbook', content: buildContent('Welcome aboard') });
});

test('the page takes no input while it is being saved', async () => {
  await server.scriptResponse('PATCH /wiki-pages/handbook', { body: PAGE });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(runCommand).toHaveBeenLastCalledWith('blur', undefined);
  expect(screen.getByLabelText('Page title')).toBeDisabled();
  await screen.findByText('Page saved');
});

test('a line break pasted into the title becomes a space', () => {
  fireEvent.changeText(screen.getByLabelText('Page title'), 'Company\nhandbook');

  expect(screen.getByLabelText('Page title')).toHaveDisplayValue('Company handbook');
});
