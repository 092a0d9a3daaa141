<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vireo fake backend</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Vireo fake backend</h1>
      <p>The real server's rules, with stand-ins for mail, the store, the voice and the clock.</p>
      <p id="notice" role="status"></p>
    </header>
    <main>
      <section>
        <h2>Sign-in codes</h2>
        <dl
          id="codes"
          aria-live="polite"
          data-empty="Ask for a code in the app, and it appears here."
        ></dl>
      </section>
      <section>
        <h2>Server clock</h2>
        <p id="now"></p>
        <p class="row">
          <button id="next-month">Jump to the next 1st</button>
          <button id="real-time" class="quiet">Real time</button>
        </p>
        <form id="clock">
          <label>Date and time, UTC <input name="now" type="datetime-local" required /></label>
          <button class="quiet">Set clock</button>
        </form>
      </section>
      <section class="wide">
        <h2>Accounts</h2>
        <div id="accounts"></div>
        <template id="account">
          <form>
            <h3></h3>
            <label
              >Plan
              <select name="plan">
                <option value="none">None</option>
                <option value="active">Active</option>
                <option value="expired">Expired</option>
              </select></label
            >
            <label>Characters <input name="charsUsed" type="number" min="0" required /></label>
            <label>AI requests <input name="aiUsed" type="number" min="0" required /></label>
            <button class="quiet">Save</button>
          </form>
        </template>
      </section>
      <section>
        <h2>Faults</h2>
        <p id="faults"></p>
        <form id="next">
          <label
            >Next speech or AI status
            <select name="status">
              <option value="">As normal</option>
              <option value="401">401 Signed out</option>
              <option value="402">402 Allowance used</option>
              <option value="403">403 No subscription</option>
              <option value="429">429 Too many requests</option>
              <option value="500">500 Server error</option>
              <option value="502">502 Engine failed</option>
              <option value="503">503 Unavailable</option>
            </select></label
          >
          <button class="quiet">Set status</button>
        </form>
        <form id="delay">
          <label
            >Speech and AI delay, ms <input name="ms" type="number" min="0" value="0" required
          /></label>
          <button class="quiet">Set delay</button>
        </form>
        <form id="store">
          <label
            >Purchases end as
            <select name="outcome">
              <option value="active">Active</option>
              <option value="expired">Expired</option>
              <option value="failed">Failed</option>
            </select></label
          >
          <button class="quiet">Set store</button>
        </form>
      </section>
      <section>
        <h2>Requests</h2>
        <dl id="requests" data-empty="None so far."></dl>
      </section>
    </main>
  </body>
</html>
