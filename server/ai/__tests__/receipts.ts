/** Made-up receipts in the layouts of different countries' tills, with [title, quantity, line total]. */
export const receipts = {
  usHardware: {
    text: `
          BUILDER'S DEPOT
    1200 HARBOR BLVD, TAMPA FL 33602
           (813) 555-0142
6312  00052  48213   03/14/27  10:42 AM
SALE SELF CHECKOUT

051131982154 GAFFER TAPE BLK <A>
     4@12.97                     51.88
032076070403 CABLE TIES 100PK <A> 8.48
756847000269 50FT EXT CORD <A>
     2@24.98                     49.96
041333415017 AA BATTERY 24PK <A> 17.87
   INSTANT SAVINGS               -3.00

              SUBTOTAL          125.19
              SALES TAX           9.39
              TOTAL            $134.58
XXXXXXXXXXXX4417 VISA           134.58
AUTH CODE 081542`,
    items: [
      ['GAFFER TAPE BLK', 4, 51.88],
      ['CABLE TIES 100PK', 1, 8.48],
      ['50FT EXT CORD', 2, 49.96],
      ['AA BATTERY 24PK', 1, 14.87],
    ],
  },
  usSuperstore: {
    text: `
              VALUMART
        MANAGER DANA WHITFIELD
ST# 02981 OP# 009044 TE# 44 TR# 01301
PAPER PLATES 007874212345       5.97 X
TABLE COVER  001117950301       2.48 X
TABLE COVER  001117950301       2.48 X
CASH BOX     007164430021      14.88 X
LEMONS       000000004053 KF
   2.51 lb @ 1 lb /0.58         1.46 N
PLACE CARDS  007343580917       3.97 X
COUPON 53700                    1.00-O
TEA LIGHTS   007600112288
     3 AT 1 FOR     4.12       12.36 X
                SUBTOTAL       42.60
        TAX 1   7.000 %         2.98
                   TOTAL       45.58
              DEBIT TEND       45.58
              CHANGE DUE        0.00
          # ITEMS SOLD 9`,
    items: [
      ['PAPER PLATES', 1, 5.97],
      ['TABLE COVER', 1, 2.48],
      ['TABLE COVER', 1, 2.48],
      ['CASH BOX', 1, 14.88],
      ['LEMONS', 1, 1.46],
      ['PLACE CARDS', 1, 2.97],
      ['TEA LIGHTS', 3, 12.36],
    ],
  },
  ukHomeware: {
    text: `
        Hartley & Finch
    14 Market Street, Leeds
     VAT No. 660 4548 36

Pillar Candle Ivory
  6 @ £3.50              £21.00
Hessian Runner 3m         £8.99
Fairy Lights 200 LED     £25.98
  2 x £12.99
Card Holder Brass         £4.25
Glass Vase 30cm          £12.00
  Member Saving          -£2.00

5 BALANCE DUE            £70.22
Contactless              £70.22
CHANGE                    £0.00
VAT 20%     £58.52       £11.70`,
    items: [
      ['Pillar Candle Ivory', 6, 21],
      ['Hessian Runner 3m', 1, 8.99],
      ['Fairy Lights 200 LED', 2, 25.98],
      ['Card Holder Brass', 1, 4.25],
      ['Glass Vase 30cm', 1, 10],
    ],
  },
  ukTrade: {
    text: `
STAGE SUPPLIES LTD           Invoice 20418
Open 8.30 - 17.30
Date 12.03.2027

Qty Description            Price    Amount
10  Safety Bond 35kg        4.20     42.00
2   XLR Cable 10m          11.50     23.00
1   Flight Case Large   1,189.00  1,189.00
24  Hook Clamp              2.75     66.00
    Delivery                          9.95

             Net amount           1,329.95
             VAT @ 20%              265.99
             Total to pay         1,595.94`,
    items: [
      ['Safety Bond 35kg', 10, 42],
      ['XLR Cable 10m', 2, 23],
      ['Flight Case Large', 1, 1189],
      ['Hook Clamp', 24, 66],
    ],
  },
  german: {
    text: `
         BAUWELT GmbH
   Industriestr. 8, 50825 Koeln
                            EUR
Art.Nr. 4006885123456
   2 x 4,85
Gewebeband schwarz         9,70 A
Kabeltrommel 25m          39,99 A
Rabatt 10%                -4,00 A
Spanngurt 5m              20,97 A
   3 Stk x 6,99
Kabelbinder   1,49 x 4     5,96 A
Verlaengerung 1,5 m        3,49 A
--------------------------------
SUMME EUR                 76,11
Geg. BAR                  80,00
Rueckgeld                  3,89
MwSt A 19%     63,96      12,15`,
    items: [
      ['Gewebeband schwarz', 2, 9.7],
      ['Kabeltrommel 25m', 1, 35.99],
      ['Spanngurt 5m', 3, 20.97],
      ['Kabelbinder', 4, 5.96],
      ['Verlaengerung 1,5 m', 1, 3.49],
    ],
  },
  french: {
    text: `
          MAISON DES FETES
       Tel : 01.42.68.53.00
DESCRIPTION        QTE x P.U.   MONTANT
NAPPE BLANCHE 240   3 x 14,90€   44,70€
BOUGIE CHAUFFE PLAT               3,95€
RUBAN SATIN 25M     2 x 2,60€     5,20€
REMISE IMMEDIATE                 -1,00€
VASE CYLINDRE                    12,50€

7 ARTICLES   TOTAL A PAYER       65,35€
CARTE BANCAIRE                   65,35€
TVA 20,00%      54,46            10,89`,
    items: [
      ['NAPPE BLANCHE 240', 3, 44.7],
      ['BOUGIE CHAUFFE PLAT', 1, 3.95],
      ['RUBAN SATIN 25M', 2, 4.2],
      ['VASE CYLINDRE', 1, 12.5],
    ],
  },
  dutch: {
    text: `
       FEESTHUIS UTRECHT
AANTAL OMSCHRIJVING  PRIJS BEDRAG
4   SERVETTEN WIT     1,79   7,16
1   SLINGER GOUD             3,49
2   BALLONNEN 50ST    4,25   8,50
1   STATAFELHOES            18,95
8   SUBTOTAAL               38,10
    KORTING                 -3,81
TOTAAL                      34,29
PINNEN                      34,29`,
    items: [
      ['SERVETTEN WIT', 4, 7.16],
      ['SLINGER GOUD', 1, 3.49],
      ['BALLONNEN 50ST', 2, 8.5],
      ['STATAFELHOES', 1, 18.95],
    ],
  },
  italian: {
    text: `
     FERRAMENTA ROSSI S.R.L.
       P.IVA 01234567890
     DOCUMENTO COMMERCIALE
DESCRIZIONE         IVA    Prezzo
NASTRO ISOLANTE     22%      1,90
5 x 3,20
LAMPADINA LED E27   22%     16,00
PROLUNGA 10M     22,00%     14,50
SCONTO              22%     -1,50
TOTALE COMPLESSIVO          30,90
di cui IVA                   5,57
Pagamento contante          30,90`,
    items: [
      ['NASTRO ISOLANTE', 1, 1.9],
      ['LAMPADINA LED E27', 5, 16],
      ['PROLUNGA 10M', 1, 13],
    ],
  },
  swedish: {
    text: `
       FESTLAGRET AB
    Org.nr 556012-3456
Ljusslinga 20m            349,00
Bordsduk linne
   4 st x 329,00        1 316,00
Kronljus 30p 2st*59,90    119,80
Att betala              1 784,80
Moms 25%                  356,96
Kort                    1 784,80`,
    items: [
      ['Ljusslinga 20m', 1, 349],
      ['Bordsduk linne', 4, 1316],
      ['Kronljus 30p', 2, 119.8],
    ],
  },
  usCraft: {
    text: `
        THE CRAFT BARN
  Order #1042    Apr 3, 2027

Eucalyptus Garland x 3     $44.97
  Reg. Price $19.99
  You saved $15.00
2 x Floral Foam Block       $7.98
Chalkboard Easel           $24.00
12 Mason Jar               $18.00

Subtotal                   $94.95
Tax (8.25%)                 $7.83
Tip                         $5.00
Total                     $107.78`,
    items: [
      ['Eucalyptus Garland', 3, 44.97],
      ['Floral Foam Block', 2, 7.98],
      ['Chalkboard Easel', 1, 24],
      ['Mason Jar', 12, 18],
    ],
  },
};
