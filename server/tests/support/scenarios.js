/** A new writer shares a note and a new reader receives it. No other note may be less delivered. */
export async function createDeliveredNote(api, noteFields) {
    const [writer, reader] = api.createClients(2);
    const noteId = await writer.shareNote(noteFields);
    await reader.receiveNote();
    return { writer, reader, noteId };
}

/** For each reason, a new reader receives the next note and reports it. Returns the readers. */
export async function reportNextNote(api, reasons) {
    const readers = [];
    for (const reason of reasons) {
        const reader = api.createClient();
        const note = await reader.receiveNote();
        await reader.createReport(note.id, { reason, includeReplacement: false }).expect(200);
        readers.push(reader);
    }
    return readers;
}

/** Each writer shares one note, in order. Returns the ids. */
export async function shareNotes(writers, noteFields) {
    const noteIds = [];
    for (const writer of writers) {
        noteIds.push(await writer.shareNote(noteFields));
    }
    return noteIds;
}

/** Sends a Supertest request now; otherwise it is sent only when it is awaited. */
export function startRequest(request) {
    return request.then((response) => response);
}
