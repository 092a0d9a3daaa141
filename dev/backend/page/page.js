const { document } = globalThis;
const POLL_MS = 1000;
const OFFLINE = 'The backend is not answering. Start it with npm run dev.';

const element = id => document.getElementById(id);
const textIn = (tag, textContent) => Object.assign(document.createElement(tag), { textContent });
const say = text => (element('notice').textContent = text);

async function send(route, body) {
  const reply = await fetch(`/dev/${route}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const answer = await reply.json();
  say(reply.ok ? 'Saved.' : `Not saved. ${answer.message}`);
  if (reply.ok) show(answer);
}

function onSubmit(form, route, toBody) {
  form.addEventListener('submit', event => {
    event.preventDefault();
    delete form.dataset.edited;
    send(route, toBody(Object.fromEntries(new FormData(form))));
  });
}

function showList(id, entries) {
  const rows = Object.entries(entries);
  // Redrawing an unchanged list would drop a selection that is about to be copied.
  if (element(id).textContent === rows.flat().join('')) return;
  element(id).replaceChildren(
    ...rows.flatMap(([term, value]) => [textIn('dt', term), textIn('dd', value)])
  );
}

function addAccountForm(email) {
  const form = element('account').content.firstElementChild.cloneNode(true);
  form.ariaLabel = email;
  form.querySelector('h3').textContent = email;
  form.addEventListener('input', () => (form.dataset.edited = 'true'));
  onSubmit(form, 'account', ({ plan, charsUsed, aiUsed }) => ({
    email,
    plan,
    charsUsed: Number(charsUsed),
    aiUsed: Number(aiUsed),
  }));
  return element('accounts').appendChild(form);
}

function showAccounts(accounts) {
  const unmatched = new Map([...element('accounts').children].map(form => [form.ariaLabel, form]));
  for (const { email, ...fields } of accounts) {
    const form = unmatched.get(email) ?? addAccountForm(email);
    unmatched.delete(email);
    if (form.dataset.edited) continue;
    for (const [name, value] of Object.entries(fields)) form.elements[name].value = value;
  }
  for (const form of unmatched.values()) form.remove();
}

function show({ now, nextReset, accounts, codes, requests, next, delay, store }) {
  element('now').textContent = `${now.slice(0, 10)} ${now.slice(11, 19)} UTC`;
  element('next-month').onclick = () => send('clock', { now: nextReset });
  element('faults').textContent =
    `Next status: ${next?.status ?? 'normal'}. Delay: ${delay.ms} ms. Store: ${store}.`;
  showList('codes', codes);
  showList('requests', requests);
  showAccounts(accounts);
}

async function poll() {
  try {
    show(await (await fetch('/dev/state')).json());
    if (element('notice').textContent === OFFLINE) say('');
  } catch {
    say(OFFLINE);
  }
  setTimeout(poll, POLL_MS);
}

element('real-time').onclick = () => send('clock', { now: null });
onSubmit(element('clock'), 'clock', ({ now }) => ({ now: new Date(`${now}Z`) }));
onSubmit(element('next'), 'next', ({ status }) => ({ status: Number(status) || null }));
onSubmit(element('delay'), 'delay', ({ ms }) => ({ ms: Number(ms) }));
onSubmit(element('store'), 'store', fields => fields);
poll();
