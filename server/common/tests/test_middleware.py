def test_a_response_forbids_caching(api_client):
    assert api_client.get("/journeys").headers["Cache-Control"] == "no-store"
