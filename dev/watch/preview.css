body:has(.watch) {
  display: grid;
  place-items: center;
  background: #dfe7e5;
}

/* A 45 mm Apple Watch, in points. */
.watch {
  position: relative;
  width: 198px;
  height: 242px;
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 48px;
  outline: 4px solid #6f807d;
  background: #000;
  color: #fff;
  font:
    500 16px/1.2 Inter,
    sans-serif;

  button {
    border: 0;
    background: #000;
    color: inherit;
    font: inherit;
    text-align: start;
    overflow-wrap: anywhere;
    cursor: pointer;
  }
  button:active {
    filter: brightness(1.4);
  }
  .screen {
    display: grid;
    grid-auto-rows: max-content;
    gap: 5px;
    box-sizing: border-box;
    height: 100%;
    padding: 14px 4px;
    overflow-y: auto;
    scrollbar-width: none;
  }
  .card {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 60px;
    padding: 6px 8px;
    border-radius: 14px;
  }
  .plate {
    flex: none;
    width: 48px;
    height: 48px;
    overflow: hidden;
    border-radius: 9px;
    background: #fff;
  }
  .plate > * {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  .text {
    flex: 1;
  }
  .text:first-child {
    font-size: 24px;
  }
  small {
    display: block;
    font-size: 13px;
  }
  .opens::after {
    content: '›' / '';
  }
  .back {
    min-height: 44px;
    padding-inline: 12px;
  }
  .back::before {
    content: '‹ ' / '';
  }
  .unspoken {
    position: absolute;
    inset: 0;
    padding: 14px;
    overflow-y: auto;
    font-size: 30px;
    font-weight: 700;
    text-align: center;
  }
}
