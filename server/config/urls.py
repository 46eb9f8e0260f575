from django.urls import include, path

from common.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("conversation.urls")),
    path("", include("daily.urls")),
    path("", include("journeys.urls")),
    path("", include("multiplayer.urls")),
    path("", include("purchases.urls")),
    path("", include("readings.urls")),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
