import type { Field } from "@/server/import/fields";

/**
 * For each field, its headers between commas. A header of an earlier text beats one of a later.
 * Letter case, accents, spaces and punctuation don't count.
 */
export type Headers = Partial<Record<Field, string[]>>;

/** What a header says besides a location's name. */
export type LocationHeaders = Partial<Record<"stock" | "localPrice", string>>;

/** In each text: English, German, French, Italian, Spanish. */
export const PLAIN_HEADERS: Headers = {
	code: [
		`sku, sku code, sku no, product sku, item sku, item code, item no, item number, item id, product code,
		product no, product number, article code, article no, article number, stock code, part no, part number,
		internal reference,
		artikelnummer, artikel nr, art nr, artikelcode, produktnummer,
		ugs, code article, code produit, référence article, référence produit, référence interne, réf article,
		réf produit, numéro d'article, no article, no d'article,
		codice articolo, cod articolo, cod art, codice prodotto, codice interno,
		código artículo, código de artículo, código del artículo, código producto, código de producto,
		código del producto, código interno`,
		`code, reference, reference no, ref, referenz, codice, cod, riferimento, código, referencia, clave`,
		`product id, order number, plu, bestellnummer, bestell nr`,
	],
	barcode: [
		`barcode, barcodes, barcode no, barcode number, alt codes, other codes, other barcodes, ean, ean code,
		ean no, gtin, upc, upc a, upc code, isbn, ean upc, upc ean, ean gtin, gtin ean, barcode ean, ean barcode,
		gtin upc ean or isbn,
		strichcode, ean nummer, ean nr,
		code barre, code barres, codes barres, code à barres, code ean, gencod,
		codice a barre, codici a barre, cod a barre, codice ean,
		código de barras, código barras, códigos de barras, cod barras, código ean`,
	],
	description: [
		`name, item name, product name, article name, title, product title,
		bezeichnung, artikelbezeichnung, artikelname, produktname, produktbezeichnung, titel,
		nom, nom du produit, nom produit, nom de l'article, désignation, désignation article, libellé,
		libellé article, libellé produit, titre,
		nome, nome prodotto, nome articolo, denominazione, titolo,
		nombre, nombre del producto, nombre producto, nombre del artículo, denominación, título`,
		`description, item description, product description, beschreibung, artikelbeschreibung, artikeltext,
		kurztext, descrizione, descrizione articolo, descrizione prodotto, descripción`,
	],
	variant: [
		`variant, variant name, variation, variation name, size, colour, color,
		variante, größe, farbe, déclinaison, taille, couleur, taglia, colore, talla`,
	],
	salePrice: [
		`regular price, retail price, selling price, sell price, sales price, retail,
		verkaufspreis, vk, vk preis, regulärer preis, ladenpreis,
		prix de vente, prix vente, pv, tarif régulier,
		prezzo di vendita, prezzo vendita, prezzo al pubblico,
		precio de venta, precio venta, pvp, precio normal`,
		`price, preis, bruttopreis, prix, prezzo, precio`,
		`sale price`,
		`unit price, list price, einzelpreis, stückpreis, listenpreis, nettopreis, prix unitaire, prix public, tarif,
		prezzo unitario, prezzo di listino, listino, precio unitario`,
	],
	regularPrice: [`compare at price, was price, streichpreis, prix barré`],
	promoPrice: [
		`promo price, promotion price, promotional price, special price, offer price, discount price, sale price,
		aktionspreis, angebotspreis, sonderpreis,
		prix promo, prix promotionnel, prix soldé, tarif promo,
		prezzo promo, prezzo promozionale, prezzo offerta, prezzo in offerta, prezzo scontato,
		precio promo, precio promocional, precio oferta, precio de oferta, precio rebajado`,
	],
	costPrice: [
		`cost, cost price, unit cost, cost per item, purchase price, buying price, buy price, supply price,
		einkaufspreis, ek, ek preis, einstandspreis,
		prix d'achat, prix achat, pa, coût, prix de revient,
		costo, prezzo di acquisto, prezzo d'acquisto, prezzo acquisto, prezzo di costo,
		coste, precio de coste, precio coste, precio de costo, precio costo, precio de compra, precio compra`,
	],
	stock: [
		`stock, in stock, stock level, stock quantity, stock qty, stock on hand, current stock, on hand,
		quantity on hand, qty on hand, on hand qty, quantity in stock, qty in stock, inventory, inventory quantity,
		bestand, lagerbestand, lagermenge,
		en stock, quantité en stock, stock actuel,
		giacenza, giacenze, esistenza, scorte,
		existencias, existencia, inventario, stock actual`,
		`quantity, qty, menge, anzahl, quantité, qté, quantità, qtà, cantidad`,
	],
	unit: [
		`unit, uom, unit of measure, sales unit, sold by,
		einheit, mengeneinheit, maßeinheit, verkaufseinheit, me,
		unité, unité de mesure, unité de vente,
		unità, unità di misura, um, udm,
		unidad, unidad de medida`,
	],
	byWeight: [
		`sold by weight, by weight, weighed, wiegeartikel, gewichtsartikel, vendu au poids, venduto a peso,
		vendido por peso`,
	],
	packCode: [
		`pack code, pack barcode, pack ean, pack gtin, case code, case barcode, case ean, case gtin, case upc,
		outer barcode, outer ean, carton barcode, itf,
		gebinde ean, karton ean, vpe ean, ean gebinde, ean karton, ean vpe,
		ean colis, ean carton, code colis, code barres colis,
		ean collo, ean cartone, ean confezione, codice collo, codice confezione,
		ean caja, código caja, código de caja`,
	],
	packQty: [
		`pack quantity, pack qty, pack size, case quantity, case qty, case size, case pack, units per case,
		units per pack, qty per pack, qty per case, outer qty, carton qty,
		vpe, gebindemenge, gebindegröße, kartonmenge, stück pro karton,
		colisage, pcb, quantité par colis,
		pezzi per collo, pezzi per cartone, pezzi per confezione,
		unidades por caja`,
	],
};

/** Their values say whether they hold codes or names. */
export const CODE_OR_NAME = `item, product, article, artikel, produkt, produit, articolo, prodotto, artículo, producto`;

/** With these words or a number added, a header means the same, but yields to one without them. */
export const SIDE_WORDS = `eur, euro, euros, usd, gbp, chf, cad, aud, mxn, in, en, per, pro, par, al, por, each, kg,
	pcs, net, gross, incl, inc, including, excl, ex, excluding, vat, tax, netto, brutto, inkl, exkl, zzgl, mwst, ust,
	ht, ttc, iva, inclusa, esclusa, ivato, lordo, con, sin, incluido, neto, bruto`;

export const PLAIN_LOCATIONS: LocationHeaders = {
	stock: `in stock, on hand, stock, quantity, qty, inventory, lagerbestand, bestand, quantité, giacenza, existencias`,
	localPrice: `price, verkaufspreis, preis, vk, prix, prezzo, precio`,
};

/** A header with one of these is about something else than a location's stock or price. */
export const NOT_A_LOCATION = `min, minimum, max, maximum, low, safety, reorder, order, alert, value, status, date,
	code, group, unit, type, list, track, pack, case, location, old, wert, mini, valeur, minima, minimo, valore, valor`;
