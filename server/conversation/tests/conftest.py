import pytest

DEFAULT_BODY = {
    "boardId": "classic",
    "language": "en",
    "position": 23,
    "intention": "Should I move city?",
}


class ChatClient:
    """Posts to /conversation/replies with the history that the app would send."""

    def __init__(self, client):
        self.client = client
        self.messages = []

    def post_request(self, **fields):
        body = DEFAULT_BODY | {"recentMessages": self.messages[-20:]} | fields
        return self.client.post("/conversation/replies", body)

    def send_text(self, text, **fields):
        return self._record_turn(text, self.post_request(text=text, **fields))

    def send_move(self, roll, source, landed, outcome="moved", jumped_to=None, **fields):
        move = {"seq": len(self.messages) // 2 + 1, "roll": roll, "from": source}
        move |= {"landed": landed, "jumpedTo": jumped_to, "outcome": outcome}
        response = self.post_request(move=move, position=jumped_to or landed, **fields)
        return self._record_turn("roll", response)

    def _record_turn(self, text, response):
        reply = response.json()
        assert response.status_code == 200, reply
        self.messages += [{"role": "user", "text": text}, {"role": "guide", "text": reply["text"]}]
        return reply


@pytest.fixture
def chat_client(api_client):
    return ChatClient(api_client)
