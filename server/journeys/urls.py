from django.urls import path

from journeys import views

urlpatterns = [
    path("journeys", views.JourneyFeedView.as_view()),
    path("journeys/<pk>", views.JourneyView.as_view()),
    path("reflections", views.ReflectionListView.as_view()),
    path("reflections/<pk>", views.ReflectionView.as_view()),
]
