"""The column headings that the client export writes and the client import recognises."""

from collections.abc import Sequence

from crewday.core.schemas import Locale
from crewday.imports.clients.schemas import ColumnField
from crewday.imports.text import build_loose_key
from crewday.notifications.kinds import Translations

HEADINGS = {
    ColumnField.CLIENT: Translations("Client", "Клієнт", "Klient"),
    ColumnField.CONTACT: Translations("Contact", "Контакт", "Kontakt"),
    ColumnField.PHONE: Translations("Phone", "Телефон", "Telefon"),
    ColumnField.EMAIL: Translations("Email", "Ел. пошта", "E-mail"),
    ColumnField.POSITION: Translations("Position", "Посада", "Stanowisko"),
    ColumnField.NOTES: Translations("Notes", "Нотатки", "Notatki"),
    ColumnField.LEGAL_NAME: Translations("Legal name", "Юридична назва", "Pełna nazwa firmy"),
    ColumnField.TAX_ID: Translations("Tax ID", "Податковий номер", "NIP"),
    ColumnField.ADDRESS: Translations("Address", "Адреса", "Adres"),
    ColumnField.ARCHIVED: Translations("Archived", "В архіві", "W archiwum"),
}
SYNONYMS = {
    ColumnField.CLIENT: (
        "client name, customer, customer name, company, company name, organization, organisation, "
        "organization name, account name, назва, назва клієнта, компанія, назва компанії, організація, "
        "замовник, контрагент, nazwa, nazwa klienta, firma, nazwa firmy, organizacja, kontrahent"
    ),
    ColumnField.CONTACT: (
        "name, contact name, contact person, full name, first name, last name, surname, "
        "контактна особа, ім'я, прізвище, піб, ім'я контакту, ім'я та прізвище, "
        "osoba kontaktowa, osoba do kontaktu, imię, nazwisko, imię i nazwisko"
    ),
    ColumnField.PHONE: (
        "phone number, contact phone, telephone, tel, mobile, mobile phone, номер телефону, тел, мобільний, "
        "numer telefonu, nr telefonu, nr tel, komórka, telefon komórkowy"
    ),
    ColumnField.EMAIL: (
        "email address, contact email, mail, електронна пошта, електронна адреса, ел. адреса, пошта, "
        "імейл, емейл, adres e-mail"
    ),
    ColumnField.POSITION: "job title, title, role, роль, funkcja, rola",
    ColumnField.NOTES: (
        "note, remarks, comment, comments, description, нотатка, примітки, примітка, коментар, опис, "
        "notatka, uwagi, komentarz, opis"
    ),
    ColumnField.LEGAL_NAME: "повна назва, pełna nazwa, nazwa prawna",
    ColumnField.TAX_ID: "vat id, vat number, єдрпоу, код єдрпоу, іпн",
}
FIELDS_BY_HEADING_KEY = {
    build_loose_key(heading.get_text(locale)): field
    for field, heading in HEADINGS.items()
    for locale in Locale
} | {build_loose_key(synonym): field for field, text in SYNONYMS.items() for synonym in text.split(",")}

# Several columns may feed these fields, such as a first and a last name.
SEPARATORS_BY_FIELD = {ColumnField.CONTACT: " ", ColumnField.PHONE: ", ", ColumnField.NOTES: "\n"}
MAX_HEADING_LENGTH = 100


def recognize_fields(headings: Sequence[str]) -> list[ColumnField]:
    """Return the field of each column."""
    keys = [build_loose_key(heading[:MAX_HEADING_LENGTH]) for heading in headings]
    fields: list[ColumnField] = []
    for key in keys:
        field = FIELDS_BY_HEADING_KEY.get(key, ColumnField.IGNORED)
        is_repeated = field in fields and field not in SEPARATORS_BY_FIELD
        fields.append(ColumnField.IGNORED if is_repeated else field)
    # "Name" is the contact's name only beside a client column.
    if ColumnField.CLIENT not in fields and "name" in keys:
        fields[keys.index("name")] = ColumnField.CLIENT
    return fields
