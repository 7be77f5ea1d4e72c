<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Ledgerline simulator</title>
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
      gap: 1rem;
    }
    form {
      border: 1px solid #8884;
      border-radius: 12px;
      padding: 1rem;
      min-width: 0;
    }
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
  <main></main>
  <script type="module">
    const openApi = await (await fetch('openapi.json')).json();

    function createElement(tag, properties, ...children) {
      const element = Object.assign(document.createElement(tag), properties);
      element.append(...children);
      return element;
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
      return createElement('label', {}, name, input);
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
      return result === null ? response.statusText : JSON.stringify(result, null, 2);
    }

    const sections = new Map();
    for (const [path, operations] of Object.entries(openApi.paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        const [title] = operation.tags;
        if (!sections.has(title)) {
          sections.set(title, createElement('section'));
          document
            .querySelector('main')
            .append(createElement('h2', {}, title), sections.get(title));
        }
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
          output.textContent = await submitForm(form, method, path, fields);
        };
        sections.get(title).append(form);
      }
    }
  </script>
</html>
