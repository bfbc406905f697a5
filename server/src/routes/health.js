export function addHealthRoutes(app, { database }) {
    app.get('/health', async (request, response) => {
        await database.query('SELECT 1');
        response.json({ status: 'ok' });
    });
}
