<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Ledgerline simulator</title>
  <link
    rel="icon"
    href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'><text y='13' font-size='13'>📡</text></svg>"
  />
  <style>
    :root {
      color-scheme: light dark;
      font:
        15px/1.4 system-ui,
        sans-serif;
    }
    body {
      max-width: 72rem;
      margin: 2rem auto;
      padding: 0 1rem;
    }
    section {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(20rem, 1fr));
      align-items: start;
      gap: 1rem;
    }
    nav {
      display: flex;
      flex-wrap: wrap;
      gap: 0.25rem 1rem;
    }
    aside {
      margin: 1rem 0;
    }
    output {
      font:
        2rem ui-monospace,
        monospace;
      user-select: all;
    }
    aside,
    form {
      border: 1px solid #8884;
      border-radius: 12px;
      padding: 1rem;
      min-width: 0;
    }
    aside h2,
    h3 {
      margin: 0;
    }
    label {
      display: grid;
      margin: 0.5rem 0;
    }
    input,
    select,
    button {
      font: inherit;
      padding: 0.4rem 0.6rem;
    }
    pre {
      max-height: 18rem;
      overflow: auto;
      white-space: pre-wrap;
      font-size: 13px;
      margin-bottom: 0;
    }
  </style>
  <h1>Ledgerline simulator</h1>
  <p>Plays clients, the carrier, the mailbox and the other systems around the app.</p>
  <aside>
    <h2>Latest sign-in code</h2>
    <p id="recipient"></p>
    <output></output>
  </aside>
  <nav></nav>
  <main></main>
  <script type="module">
    const EMAIL_POLL_INTERVAL_MS = 1000;
    const openApi = await (await fetch('openapi.json')).json();

    function createElement(tag, properties, ...children) {
      const element = Object.assign(document.createElement(tag), properties);
      element.append(...children);
      return element;
    }

    /** "Group numbers" for "groupNumbers" */
    function formatFieldName(name) {
      const words = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
      return words[0].toUpperCase() + words.slice(1);
    }

    function resolveSchema(schema) {
      const variant = schema.anyOf?.[0] ?? schema;
      const referenced = openApi.components.schemas[variant.$ref?.split('/').pop()];
      return { ...(referenced ?? variant), ...schema };
    }

    function listFields(operation) {
      const body = operation.requestBody?.content['application/json']?.schema;
      const bodyFields = Object.entries(body ? resolveSchema(body).properties : {});
      return [
        ...(operation.parameters ?? []),
        ...bodyFields.map(([name, schema]) => ({ name, schema, in: 'body' })),
      ].map((field) => ({ ...field, schema: resolveSchema(field.schema) }));
    }

    function createInput({ name, schema }) {
      const choices = schema.type === 'boolean' ? [false, true] : schema.enum;
      const options = choices?.map((choice) => createElement('option', {}, choice)) ?? [];
      const input = createElement(choices ? 'select' : 'input', { name }, ...options);
      const value = schema.examples?.[0] ?? schema.default ?? choices?.[0] ?? '';
      input.value = typeof value === 'object' ? JSON.stringify(value) : value;
      if (schema.type === 'array') input.placeholder = '["First", "Second"]';
      return createElement('label', {}, formatFieldName(name), input);
    }

    async function submitForm(form, method, path, fields) {
      const values = { path: {}, query: {}, body: {} };
      for (const field of fields) {
        const text = form.elements[field.name].value;
        if (text === '') continue;
        values[field.in][field.name] = field.schema.type === 'string' ? text : JSON.parse(text);
      }
      const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(values.path[name]));
      const response = await fetch(`.${url}?${new URLSearchParams(values.query)}`, {
        method,
        headers: { 'content-type': 'application/json' },
        body: method === 'get' ? undefined : JSON.stringify(values.body),
      });
      const result = await response.json().catch(() => null);
      if (!response.ok) return `Failed: ${result?.message ?? response.statusText}`;
      return result === null ? 'Done' : JSON.stringify(result, null, 2);
    }

    function createForm(method, path, operation) {
      const fields = listFields(operation);
      const output = createElement('pre');
      const form = createElement(
        'form',
        {},
        createElement('h3', {}, operation.summary),
        createElement('p', {}, operation.description ?? ''),
        ...fields.map(createInput),
        createElement('button', {}, method === 'get' ? 'Show' : 'Run'),
        output,
      );
      form.onsubmit = async (event) => {
        event.preventDefault();
        output.textContent = await submitForm(form, method, path, fields).catch(
          (error) => `Failed: ${error.message}`,
        );
      };
      return form;
    }

    function getOrCreateSection(title) {
      const id = title.toLowerCase().replace(/\W+/g, '-');
      if (!document.getElementById(id)) {
        document.querySelector('nav').append(createElement('a', { href: `#${id}` }, title));
        document
          .querySelector('main')
          .append(createElement('h2', { id }, title), createElement('section'));
      }
      return document.getElementById(id).nextElementSibling;
    }

    async function showLatestCode() {
      const emails = await (await fetch('emails')).json();
      const email = emails.find(({ subject }) => subject.includes('sign-in code'));
      const code = email?.text.match(/\d{6}/)[0] ?? '';
      const output = document.querySelector('output');
      // Rewriting an unchanged code would clear the selection while it is being copied.
      if (output.value !== code) output.value = code;
      document.getElementById('recipient').textContent = email
        ? `Sent to ${email.to}`
        : 'Ask for a code in the app, for example as alex@example.com. It appears here.';
    }

    for (const [path, operations] of Object.entries(openApi.paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        getOrCreateSection(operation.tags[0]).append(createForm(method, path, operation));
      }
    }
    // A request fails while the server restarts, and the next one follows.
    setInterval(() => showLatestCode().catch(() => {}), EMAIL_POLL_INTERVAL_MS);
    await showLatestCode();
  </script>
</html>
