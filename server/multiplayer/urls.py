from django.urls import path

from multiplayer.views import CurrentSessionView

urlpatterns = [path("sessions/current", CurrentSessionView.as_view())]
