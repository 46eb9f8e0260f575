from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/anonymous", views.GuestSignInView.as_view()),
    path("me", views.ProfileView.as_view()),
]
