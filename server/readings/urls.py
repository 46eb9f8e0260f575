from django.urls import path

from readings.views import ReadingView

urlpatterns = [path("readings", ReadingView.as_view())]
