from dataclasses import dataclass

from crewday.core.schemas import Locale


@dataclass(frozen=True)
class DocumentLabels:
    invoice: str
    specification: str
    draft: str
    void: str
    issue_date: str
    due_date: str
    period: str
    project: str
    seller: str
    buyer: str
    tax_id: str
    line_number: str
    task: str
    person: str
    date: str
    time: str
    rate: str
    amount: str
    total: str
    tax: str
    gross_total: str
    payment_details: str
    bank_account: str
    bank_name: str
    payment_reference: str
    calculation_note: str
    acceptance_note: str
    signature: str
    page: str


LABELS_BY_LOCALE = {
    Locale.EN: DocumentLabels(
        invoice="Invoice",
        specification="Specification",
        draft="Draft",
        void="Void",
        issue_date="Issue date",
        due_date="Due date",
        period="Period",
        project="Project",
        seller="Seller",
        buyer="Buyer",
        tax_id="Tax ID",
        line_number="#",
        task="Task",
        person="Person",
        date="Date",
        time="Time, h:mm",
        rate="Hourly rate",
        amount="Amount",
        total="Total",
        tax="Tax",
        gross_total="Total with tax",
        payment_details="Payment details",
        bank_account="Account",
        bank_name="Bank",
        payment_reference="Reference",
        calculation_note="Each amount is the task’s minutes × the hourly rate ÷ 60, rounded to two decimals.",
        acceptance_note="The parties confirm that the work listed above was performed and accepted.",
        signature="Name, date and signature",
        page="Page",
    ),
    Locale.UK: DocumentLabels(
        invoice="Рахунок",
        specification="Специфікація",
        draft="Чернетка",
        void="Анульовано",
        issue_date="Дата виставлення",
        due_date="Сплатити до",
        period="Період",
        project="Проєкт",
        seller="Виконавець",
        buyer="Замовник",
        tax_id="Податковий номер",
        line_number="№",
        task="Завдання",
        person="Ім’я",
        date="Дата",
        time="Час, год:хв",
        rate="Ставка за год",
        amount="Сума",
        total="Разом",
        tax="Податок",
        gross_total="Разом із податком",
        payment_details="Реквізити для оплати",
        bank_account="Рахунок",
        bank_name="Банк",
        payment_reference="Призначення платежу",
        calculation_note="Сума завдання — це його хвилини × ставка за годину ÷ 60, округлено до двох знаків.",
        acceptance_note="Сторони підтверджують, що зазначені роботи виконано та прийнято.",
        signature="Ім’я, дата й підпис",
        page="Сторінка",
    ),
    Locale.PL: DocumentLabels(
        invoice="Faktura",
        specification="Specyfikacja",
        draft="Wersja robocza",
        void="Unieważniona",
        issue_date="Data wystawienia",
        due_date="Termin płatności",
        period="Okres",
        project="Projekt",
        seller="Sprzedawca",
        buyer="Nabywca",
        tax_id="NIP",
        line_number="Lp.",
        task="Zadanie",
        person="Osoba",
        date="Data",
        time="Czas, g:mm",
        rate="Stawka za godz.",
        amount="Wartość",
        total="Razem",
        tax="Podatek",
        gross_total="Razem z podatkiem",
        payment_details="Dane do przelewu",
        bank_account="Numer konta",
        bank_name="Bank",
        payment_reference="Tytuł przelewu",
        calculation_note="Wartość to minuty zadania × stawka godzinowa ÷ 60, zaokrąglona do dwóch miejsc.",
        acceptance_note="Strony potwierdzają, że wymienione prace zostały wykonane i odebrane.",
        signature="Imię i nazwisko, data, podpis",
        page="Strona",
    ),
}
