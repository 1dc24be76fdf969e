import { fold } from '@/core/text/fold';

/** What a row is about, when it is not something that was bought. */
export type Topic =
  'subtotal' | 'discount' | 'total' | 'tax' | 'payment' | 'charge' | 'remark' | 'measure';

const words = (text: string): string[] => text.trim().split(/\s+/);

/** Folded words of western and northern European tills. An earlier topic wins a row. */
const VOCABULARY: Record<Topic, string[]> = {
  subtotal: words(`subtotal sub sous soustotal zwischensumme zwsumme subtotaal subtotale delsumma
    merchandise`),
  discount: words(`discount disc coupon saving savings save saved promo promotion offer markdown off
    multibuy rebate rabatt nachlass preisvorteil aktion remise reduction korting sconto descuento dto
    desconto rabat alennus`),
  total: words(`total balance due pay payable summe gesamt gesamtsumme gesamtbetrag endsumme zahlen
    zahlbetrag payer totaal betalen totale pagar totalt summa betala betale sum ialt suma razem
    yhteensa celkem`),
  tax: words(`tax taxes taxable vat gst hst pst qst mwst ust steuer netto brutto tva btw iva moms mva
    alv ptu`),
  payment: words(`cash change tend tender tendered paid payment card visa mastercard maestro amex
    debit credit contactless eftpos bar bargeld geg gegeben ruckgeld rueckgeld zuruck karte eckarte
    kartenzahlung girocard especes carte bancaire rendu pinnen contant contante contanti pagamento
    resto efectivo tarjeta cambio kort kontant`),
  charge:
    words(`delivery shipping postage handling carriage freight service surcharge charge fee tip
    gratuity deposit rounding round crv pfand leergut versand versandkosten livraison consigne ecopart
    ecoparticipation statiegeld verzendkosten spedizione envio pant frakt`),
  remark: words(`reg regular was orig original rrp msrp normalpreis tel telefon phone fax date datum
    time open hours uhr order invoice receipt art artnr artikel article artean ean sku upc ref`),
  measure: words(
    `qty quantity each pcs piece pieces stk stuck stueck menge qte aantal stuks uds lbs pkt`,
  ),
};

/** Words that stand beside those above without making the row a product's name. */
const FILLER = new Set(
  words(`amount net gross grand sale sales state city county local price unit item items you your our
    for the incl excl inkl with member instant store gift eur euro usd gbp chf sek nok dkk pln cad
    aud betrag montant ttc articles immediate complessivo importo importe cui att amt nett final rounded
    after adj adjustment inclusive including included includes exclusive excluding count`),
);

/** These begin a sum whatever follows them. */
const SUM_OPENING = /^(?:\d+ |\w\w? )?(sub ?)?(?:total[et]?|totaal|summe|gesamt\w*)\b|\bsubtotal\b/;

const HEADINGS = new Set(
  words(`item items product description desc code qty quantity price unit amount amt total artikel
    bezeichnung menge anzahl preis betrag article designation qte prix montant aantal omschrijving
    prijs bedrag descrizione prezzo descripcion cantidad precio importe`),
);

const entries = Object.entries(VOCABULARY) as [Topic, string[]][];

/** A row such as "Qty Description Price". */
export function namesColumns(text: string): boolean {
  return !/\d\d/.test(text) && wordsIn(text).filter((word) => HEADINGS.has(word)).length > 1;
}

function wordsIn(text: string): string[] {
  return fold(text.replaceAll('/', ' ')).match(/[a-z]{3,}/g) ?? [];
}

/** "Cash" is a payment, but "Cash box" is a product: every word has to be a till's own. */
export function topicOf(text: string): Topic | null {
  const said = wordsIn(text).filter((word) => !FILLER.has(word) && !/^x+$/.test(word));
  const topics = said.map(topicOfWord);
  const leading = entries.find(([topic]) => topics.includes(topic))?.[0] ?? null;
  return topics.every(Boolean) || SUM_OPENING.test(fold(text)) ? leading : null;
}

function topicOfWord(word: string): Topic | undefined {
  return entries.find(([, known]) => known.some((each) => readsAs(word, each)))?.[0];
}

/** Allows one misread letter in a word too long to be mistaken for another. */
function readsAs(read: string, word: string): boolean {
  if (read.length !== word.length) return false;
  const misread = [...word].filter((letter, at) => letter !== read[at]).length;
  return misread <= (word.length >= 8 ? 1 : 0);
}
