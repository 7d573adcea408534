/** The app's look, for the pages that the server draws. No font is fetched: residents pay for each kilobyte. */
export const PAGE_STYLE = `
*{box-sizing:border-box;margin:0}
body{background:#F4F7FA;color:#1A3A5C;font:16px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
main{display:grid;grid-template-columns:minmax(0,1fr);gap:16px;max-width:480px;margin:auto;padding:20px}
h1{font-size:20px}h2{font-size:17px}
section{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;padding:20px;border-radius:18px;background:#fff;box-shadow:0 2px 8px #1A3A5C14}
.row{display:flex;justify-content:space-between;align-items:baseline;gap:12px}
.row>:last-child{flex:none;max-width:62%;text-align:right}
.sum{padding-top:12px;border-top:1px solid #D9E2EA;font-weight:700}
.quiet,dt{color:#3C4B57}dd{font-weight:600}dl{display:grid;gap:8px}
.centre{text-align:center}
.figure{color:#0D4F5C;font-size:40px;font-weight:700;line-height:1.2}
.badge{padding:3px 12px;border-radius:99px;font-size:14px;font-weight:600}
.warning{background:#F5E0C8;color:#7A4A20}.danger{background:#FDECEA;color:#C22727}.good{background:#DFF3E6;color:#17643A}
.notice{padding:12px 16px;border-radius:12px}
.button{display:block;width:100%;min-height:52px;padding:13px;border:2px solid #0D4F5C;border-radius:16px;background:#0D4F5C;color:#fff;font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button:active,.button:disabled{opacity:.75}
.qr{width:100%;max-width:280px;height:auto;margin:auto;image-rendering:pixelated}
ol{padding-left:22px}`;
