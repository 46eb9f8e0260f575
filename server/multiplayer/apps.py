from django.apps import AppConfig


class MultiplayerConfig(AppConfig):
    name = "multiplayer"

    def ready(self) -> None:
        from multiplayer import receivers  # noqa: F401 - the import connects the receivers.
