import { formatDay, formatPeriods } from '@core/date-words';
import { formatRupiah } from '@core/money';
import { receiptNumber } from '@core/receipt-number';
import { usageInWords } from '../messages/bill-lines';
import { methodInWords } from '../messages/compose';
import { qrAmountFor } from '../qris/create-qr';
import { stampOf, type Papers, type Resident } from './account';
import { detail, lineList } from './bill-parts';
import { html, type Markup, type Page } from './html';
import { PAGE_STYLE } from './style';

/** Counts the QR down, and loads the page again when it has changed, also on coming back from the wallet app. */
const SCRIPT = `
const { link, stamp } = document.querySelector('main').dataset;
const clock = document.getElementById('clock');
async function check() {
  if (document.hidden) return;
  const answer = await fetch(link + '/stamp').catch(() => null);
  if (answer && answer.ok && (await answer.text()) !== stamp) location.replace(link);
}
setInterval(check, clock ? 3000 : 20000);
document.addEventListener('visibilitychange', check);
if (clock) {
  const end = Date.now() + Number(clock.dataset.ms);
  setInterval(() => (clock.textContent = new Date(Math.max(0, end - Date.now())).toISOString().slice(14, 19)), 1000);
}`;

function statusBadge({ scope, customer }: Resident, { bill }: Papers): Markup {
  if (customer.balance <= 0) return html`<span class="badge good">Lunas</span>`;
  if (bill && bill.remaining > 0 && bill.dueDate < scope.today)
    return html`<span class="badge danger">Lewat jatuh tempo</span>`;
  return html`<span class="badge warning"
    >${bill?.status === 'partially_paid' ? 'Belum lunas' : 'Belum bayar'}</span
  >`;
}

function payment({ scope, customer, qr }: Resident, link: string): Markup {
  if (customer.balance <= 0)
    return html`<p class="centre quiet">Tidak ada yang perlu dibayar. Terima kasih.</p>`;
  if (!scope.utility.hasQris)
    return html`<p class="centre quiet">Bayar tunai kepada petugas atau di kantor.</p>`;
  const amount = qrAmountFor(customer.balance);
  if (!qr) {
    return html`<form method="post" action="${link}/qr">
        <button class="button">Bayar ${amount < customer.balance && formatRupiah(amount)} dengan QRIS</button>
      </form>
      <p class="centre quiet">DANA, OVO, ShopeePay atau aplikasi bank. Bisa juga tunai kepada petugas.</p>`;
  }
  const leftMs = Date.parse(qr.expiresAt) - Date.parse(scope.now);
  const left = new Date(leftMs).toISOString().slice(14, 19);
  const picture = `${link}/qr/${qr.paymentId}`;
  return html`<img
      class="qr"
      src="${picture}"
      width="280"
      height="280"
      alt="Kode QRIS ${formatRupiah(amount)}"
    />
    <p class="centre">
      QRIS ${formatRupiah(amount)}, berlaku <b id="clock" data-ms="${leftMs}">${left}</b> lagi
    </p>
    <a class="button" href="${picture}" download="qris-air-${qr.reference.slice(-6)}.png">Simpan gambar QR</a>
    <ol class="quiet">
      <li>Simpan gambar QR di atas.</li>
      <li>Buka DANA, OVO, ShopeePay atau aplikasi bank, lalu pilih Pindai atau QRIS.</li>
      <li>Ketuk ikon galeri, pilih gambar tadi, lalu bayar.</li>
      <li>Kembali ke sini. Halaman ini berubah sendiri setelah dibayar.</li>
    </ol>`;
}

export function billPage(resident: Resident, papers: Papers, trouble: string | null): Page {
  const { scope, customer } = resident;
  const { bill, reading, payment: last } = papers;
  const link = `/p/${customer.payToken}`;
  const body = html`<main data-link="${link}" data-stamp="${stampOf(resident)}">
    <header>
      <h1>${scope.utility.name}</h1>
      <p class="quiet">${customer.name} · No. ${customer.customerNo}</p>
    </header>
    <section>
      <div class="row">
        <h2>${bill ? formatPeriods(bill.coversFrom, bill.period, 'id') : 'Tagihan air'}</h2>
        ${statusBadge(resident, papers)}
      </div>
      <div class="centre">
        <p class="quiet">Sisa tagihan</p>
        <p class="figure">${formatRupiah(Math.max(0, customer.balance))}</p>
        ${bill && bill.remaining > 0 && html`<p class="quiet">Jatuh tempo ${formatDay(bill.dueDate, 'id')}</p>`}
      </div>
      ${trouble && html`<p class="notice danger" role="alert">${trouble}</p>`} ${payment(resident, link)}
    </section>
    ${
      bill &&
      html`<section>
        <h2>Rincian</h2>
        <p class="quiet">Pemakaian: ${usageInWords(bill, reading)}</p>
        ${lineList(bill, customer.balance)}
      </section>`
    }
    ${
      last?.paidOn &&
      html`<section>
        <h2>Pembayaran terakhir</h2>
        <dl>
          ${detail('Jumlah', formatRupiah(last.amount))} ${detail('Tanggal', formatDay(last.paidOn, 'id'))}
          ${detail('Cara bayar', methodInWords(last))} ${detail('Nomor struk', receiptNumber(last.id))}
        </dl>
      </section>`
    }
  </main>`;
  // Chat apps show the title in a link's preview, so it names no one.
  return { title: 'Tagihan air', style: PAGE_STYLE, script: SCRIPT, body };
}

/** The same for a link that never existed and one that was replaced or erased. */
export const WRONG_LINK_PAGE: Page = {
  title: 'Tautan tidak berlaku',
  style: PAGE_STYLE,
  body: html`<main>
    <section>
      <h1>Tautan ini tidak berlaku</h1>
      <p class="quiet">Buka tautan dari pesan tagihan yang terbaru, atau hubungi petugas air Anda.</p>
    </section>
  </main>`,
};
